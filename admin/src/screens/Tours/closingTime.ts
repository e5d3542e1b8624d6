// A time input has no `24:00`, so it shows a midnight closing as `00:00`.

export function formatClosingTime(time: string): string {
    return time === '24:00' ? '00:00' : time;
}

export function parseClosingTime(time: string): string {
    return time === '00:00' ? '24:00' : time;
}
